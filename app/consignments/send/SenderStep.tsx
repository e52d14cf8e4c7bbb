import { AddressFields } from '@/components/address/AddressFields';
import { Card } from '@/components/Card';

import type { StepProps } from './consignmentForm';

export function SenderStep({ form }: StepProps) {
  return (
    <Card>
      <AddressFields control={form.control} name="sender" scope="domestic" />
    </Card>
  );
}
