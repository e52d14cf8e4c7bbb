import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceTile } from '@/components/form/ChoiceTile';
import { Field } from '@/components/form/Field';
import { FieldCell } from '@/components/form/FieldRow';
import { OptionRow } from '@/components/form/OptionRow';
import { Column, Row } from '@/components/Stack';
import { useFormat } from '@/lib/format/useFormat';
import { space } from '@/theme';

import { iconByKind } from '../appearance';
import { KINDS, type ConsignmentValues, type StepProps } from './consignmentForm';
import type { ReviewQuote } from './useReviewQuote';

const MIN_DAY_WIDTH = 92;

type Props = StepProps & Pick<ReviewQuote, 'pickupOptions' | 'pickupDate'>;

/** At a branch, or by a courier on one of the days on offer. */
export function HandoverChoice({ form: { control }, pickupOptions, pickupDate }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatWeekdayDate } = useFormat();
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: dateField, fieldState } = useController({ control, name: 'pickupDate' });
  const descriptions = {
    pre_acceptance: t('consignments.form.payAtBranch'),
    order: pickupOptions
      ? t('consignments.form.payNowWithFee', { fee: formatMoney(pickupOptions.fee) })
      : t('consignments.form.payNow'),
  };

  const chooseKind = (kind: ConsignmentValues['kind']) => {
    kindField.onChange(kind);
    if (kind === 'order' && !dateField.value) dateField.onChange(pickupOptions?.dates[0] ?? '');
  };

  return (
    <Card style={styles.card}>
      <Column role="radiogroup" aria-label={t('consignments.handover')}>
        {KINDS.map((kind) => (
          <OptionRow
            key={kind}
            icon={iconByKind[kind]}
            label={t(`consignments.handovers.${kind}`)}
            description={descriptions[kind]}
            isSelected={kind === kindField.value}
            onPress={() => chooseKind(kind)}
          />
        ))}
      </Column>
      {pickupDate && (
        <Column style={styles.days}>
          <Field label={t('consignments.pickupDay')} error={fieldState.error?.message}>
            <Row
              wrap
              role="radiogroup"
              aria-label={t('consignments.pickupDay')}
              gap="xs"
              align="stretch"
            >
              {pickupOptions?.dates.map((date) => (
                <FieldCell key={date} minWidth={MIN_DAY_WIDTH}>
                  <ChoiceTile
                    label={formatWeekdayDate(date)}
                    isSelected={date === pickupDate}
                    onPress={() => dateField.onChange(date)}
                  />
                </FieldCell>
              ))}
            </Row>
          </Field>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  days: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
