// The package's own types cover only its DOM entry point.
declare module 'jsbarcode/bin/barcodes/CODE128' {
  export class CODE128 {
    constructor(value: string, options: object);
    /** `data` has one character per module: `1` for black, `0` for white. */
    encode(): { data: string };
  }
}
