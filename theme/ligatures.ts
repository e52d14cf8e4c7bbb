const ZERO_WIDTH_NON_JOINER = '\u200C';

/**
 * The title font's fi ligature has no dot, so Turkish readers take "tarifi" for "tarifı".
 * React Native ignores `fontVariant: ['no-common-ligatures']` on both platforms.
 */
export function breakFiLigatures(text: string): string {
  return text.replaceAll('fi', `f${ZERO_WIDTH_NON_JOINER}i`);
}
