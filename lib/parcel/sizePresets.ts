import { DIMENSIONS, type DimensionValues, type ParcelType } from './parcelForm';

type SizePreset = DimensionValues & {
  name: 'envelope' | 'largeEnvelope' | 'folder' | 'small' | 'medium' | 'large';
};

export const SIZE_PRESETS: Record<ParcelType, SizePreset[]> = {
  document: [
    { name: 'envelope', lengthCm: '23', widthCm: '16', heightCm: '1' },
    { name: 'largeEnvelope', lengthCm: '32', widthCm: '23', heightCm: '1' },
    { name: 'folder', lengthCm: '35', widthCm: '25', heightCm: '3' },
  ],
  parcel: [
    { name: 'small', lengthCm: '20', widthCm: '15', heightCm: '10' },
    { name: 'medium', lengthCm: '30', widthCm: '25', heightCm: '20' },
    { name: 'large', lengthCm: '40', widthCm: '30', heightCm: '25' },
  ],
};

export function findSizePreset(type: ParcelType, values: DimensionValues): SizePreset | undefined {
  return SIZE_PRESETS[type].find((preset) =>
    DIMENSIONS.every((dimension) => preset[dimension] === values[dimension]),
  );
}
