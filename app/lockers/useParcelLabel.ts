import { useArchive } from '@/lib/api/archive';

/** The name that the member gave this shipment in the archive, if any. */
export function useParcelLabel(trackingNo: string): string | undefined {
  return useArchive().data?.find((entry) => entry.trackingNo === trackingNo)?.label ?? undefined;
}
