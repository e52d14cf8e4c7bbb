import { addSavedRecipient } from '../../src/modules/savedItems/recipients.ts';
import { addSavedText } from '../../src/modules/savedItems/texts.ts';
import { BERLIN_ADDRESS, ISTANBUL_ADDRESS, IZMIR_ADDRESS } from '../sampleAddresses.ts';
import { MAIN_MEMBER } from '../seed/members.ts';
import type { DevFeature } from './devFeature.ts';

const SAMPLE_TEXTS = [
  {
    title: 'Bayram',
    body: 'Bayramınızı en içten dileklerimizle kutlar, ellerinizden öperiz. Nice bayramlara!',
  },
  {
    title: 'Wedding wishes',
    body: 'Wishing you a lifetime of happiness together. We are so sorry we cannot be there to dance with you.',
  },
  { title: 'Yeni iş', body: 'Yeni görevin hayırlı olsun. Başarılarının devamını dilerim.' },
];

export const savedItemsFeature: DevFeature = {
  async seed(dependencies) {
    for (const text of SAMPLE_TEXTS) await addSavedText(dependencies, MAIN_MEMBER.id, text);
    for (const address of [ISTANBUL_ADDRESS, IZMIR_ADDRESS, BERLIN_ADDRESS]) {
      await addSavedRecipient(dependencies, MAIN_MEMBER.id, address);
    }
  },
};
