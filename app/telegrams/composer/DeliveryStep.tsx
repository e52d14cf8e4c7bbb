import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useDeliveryOptions, type DeliveryOptions } from '@/lib/api/telegrams';
import { radius } from '@/theme';

import type { StepProps } from './composerForm';
import { DeliveryDateChoice } from './DeliveryDateChoice';
import { DeliveryHourChoice, listHourChoices } from './DeliveryHourChoice';

export function DeliveryStep({ form }: StepProps) {
  const optionsQuery = useDeliveryOptions();
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={172} borderRadius={radius.card} />
    </SkeletonGroup>
  );
  return (
    <QueryView query={optionsQuery} skeleton={skeleton}>
      {(options) => <DeliveryFields form={form} options={options} />}
    </QueryView>
  );
}

function DeliveryFields({ form, options }: StepProps & { options: DeliveryOptions }) {
  const date = useController({ control: form.control, name: 'deliverOn' });
  const hour = useController({ control: form.control, name: 'deliveryHour' });

  const selectDate = (deliverOn: string) => {
    const choices = listHourChoices(options, deliverOn);
    const offeredHour = [hour.field.value, options.defaultHour].find((choice) =>
      choices.includes(choice),
    );
    date.field.onChange(deliverOn);
    hour.field.onChange(offeredHour ?? 'asap');
  };

  return (
    <>
      <Card>
        <DeliveryDateChoice
          options={options}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={selectDate}
        />
      </Card>
      {date.field.value >= options.today && (
        <Card>
          <DeliveryHourChoice
            options={options}
            deliverOn={date.field.value}
            value={hour.field.value}
            error={hour.fieldState.error?.message}
            onChange={hour.field.onChange}
          />
        </Card>
      )}
    </>
  );
}
