import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DIMENSIONS,
  EMPTY_PARCEL,
  type DimensionValues,
  type ParcelType,
} from '@/lib/parcel/parcelForm';
import { findSizePreset, SIZE_PRESETS } from '@/lib/parcel/sizePresets';

import { ChoiceTile } from '../form/ChoiceTile';
import { Field } from '../form/Field';
import { doneKeyProps, getGroupField, nextKeyProps, useGroupField } from '../form/fieldGroup';
import { estimateSelectWidth, FieldCell, FieldRow } from '../form/FieldRow';
import { FormTextField, type FormControlProps } from '../form/FormTextField';
import { PickerField } from '../form/PickerField';
import { Row } from '../Stack';

const MIN_DIMENSION_WIDTH = 90;
const MIN_PRESET_WIDTH = 72;

const TYPE_OPTIONS = [
  { value: 'parcel', icon: 'cube-outline' },
  { value: 'document', icon: 'document-text-outline' },
] as const;

type Props<Values extends FieldValues, Output> = FormControlProps<Values, Output> & {
  /** Another text field follows, so the last dimension's return key is Next, not Done. */
  hasNextField?: boolean;
};

/** The fields of the `ParcelValues` at `name`, for the inside of a `Card`. */
export function ParcelFields<Values extends FieldValues, Output>({
  hasNextField = false,
  ...group
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { value: type, setValue: setType } = useGroupField(group, 'type');
  // A form focuses its invalid fields in the order of registration, and the weight comes first.
  useGroupField(group, 'weightKg');
  const { value: lengthCm, setValue: setLength } = useGroupField(group, 'lengthCm');
  const { value: widthCm, setValue: setWidth } = useGroupField(group, 'widthCm');
  const { value: heightCm, setValue: setHeight } = useGroupField(group, 'heightCm');
  const selectedType: ParcelType = type;
  const typeWidth = estimateSelectWidth([t(`fees.types.${selectedType}`), t('common.choose')]);
  const presets = SIZE_PRESETS[selectedType];
  const activePreset = findSizePreset(selectedType, { lengthCm, widthCm, heightCm });

  const setDimensions = (dimensions: DimensionValues = EMPTY_PARCEL) => {
    setLength(dimensions.lengthCm);
    setWidth(dimensions.widthCm);
    setHeight(dimensions.heightCm);
  };

  return (
    <>
      <FieldRow>
        <FieldCell minWidth={typeWidth}>
          <PickerField
            label={t('fees.type')}
            options={TYPE_OPTIONS.map((option) => ({
              ...option,
              label: t(`fees.types.${option.value}`),
              description: t(`fees.typeDescriptions.${option.value}`),
            }))}
            value={selectedType}
            onChange={(chosenType) => {
              // A box's preset would price an envelope by the box's volume; typed sizes stay.
              if (activePreset && chosenType !== selectedType) {
                setDimensions(SIZE_PRESETS[chosenType][presets.indexOf(activePreset)]);
              }
              setType(chosenType);
            }}
          />
        </FieldCell>
        <FieldCell minWidth={typeWidth}>
          <FormTextField
            {...getGroupField(group, 'weightKg')}
            {...nextKeyProps}
            label={t('fees.weight')}
            unit={t('fees.kg')}
            inputMode="decimal"
          />
        </FieldCell>
      </FieldRow>
      <Field label={t('fees.size')}>
        <Row wrap role="radiogroup" aria-label={t('fees.size')} gap="sm" align="stretch">
          {presets.map((preset) => (
            <FieldCell key={preset.name} minWidth={MIN_PRESET_WIDTH}>
              <ChoiceTile
                label={t(`fees.presets.${preset.name}`)}
                detail={DIMENSIONS.map((dimension) => preset[dimension]).join('×')}
                isSelected={preset === activePreset}
                onPress={() => setDimensions(preset)}
              />
            </FieldCell>
          ))}
        </Row>
      </Field>
      <FieldRow>
        {DIMENSIONS.map((dimension) => (
          <FieldCell key={dimension} minWidth={MIN_DIMENSION_WIDTH}>
            <FormTextField
              {...getGroupField(group, dimension)}
              {...(dimension !== 'heightCm' || hasNextField ? nextKeyProps : doneKeyProps)}
              label={t(`fees.dimensions.${dimension}`)}
              unit={t('fees.cm')}
              inputMode="decimal"
            />
          </FieldCell>
        ))}
      </FieldRow>
    </>
  );
}
