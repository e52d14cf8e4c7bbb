import type { steps as english } from '../en/steps';

export const steps: typeof english = {
  progress: 'Adım {{stepNumber}} / {{stepCount}}',
  close: 'Taslağı sakla ve kapat',
  draftSaved: 'Taslak olarak kaydedildi',
  editSection: 'Düzenle: {{title}}',
  backToReview: 'Özete dön',
  startOver: 'Baştan başla',
  startOverTitle: 'Baştan başlansın mı?',
  startOverMessage: 'Bu taslağa girdiğiniz tüm bilgiler silinecek.',
  discardDraft: 'Taslağı sil',
};
