export const fees = {
  title: 'Fee calculator',
  scope: 'Destination',
  scopes: { domestic: 'Domestic', international: 'International' },
  from: 'From',
  to: 'To',
  calculate: 'Calculate fee',
  sendParcel: 'Send this parcel · {{fee}}',
  prompt: 'Choose the route, then enter the weight and size. We work out the fee as you type.',
  offline: 'The fee will appear as soon as you’re back online.',
  disclaimer:
    'An estimate for handing in today. Weekends and public holidays don’t count as delivery days.',

  type: 'Type',
  types: { parcel: 'Parcel', document: 'Document' },
  typeDescriptions: { parcel: 'Goods in a box or bag', document: 'Papers in an envelope' },
  weight: 'Weight',
  size: 'Size',
  presets: {
    envelope: 'A5',
    largeEnvelope: 'A4',
    folder: 'Folder',
    small: 'Small',
    medium: 'Medium',
    large: 'Large',
  },
  dimensions: { lengthCm: 'Length', widthCm: 'Width', heightCm: 'Height' },
  kg: 'kg',
  cm: 'cm',
  invalidWeight: 'Enter {{min, number}}–{{max}}\u00A0kg.',
  invalidDimension: 'Enter {{min}} to {{max}}\u00A0cm.',
  invalidAmount: 'Enter an amount above zero, like 1250.50.',
  ambiguousAmount: 'This could be read two ways. Type {{digits}}, or use at most two decimals.',

  estimatedFee: 'Estimated fee',
  estimatedDelivery: 'Estimated delivery',
  businessDays_one: '{{range}} day',
  businessDays_other: '{{range}} days',
  basedOnVolume:
    'Based on <strong>{{chargeable}}\u00A0kg</strong>: its volumetric weight is more than its actual {{actual}}\u00A0kg.',
  basedOnWeight:
    'Based on its actual weight, <strong>{{chargeable}}\u00A0kg</strong>. Its size adds nothing.',
};
