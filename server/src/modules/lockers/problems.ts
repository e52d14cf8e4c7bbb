import { defineProblems } from '../../http/problems.ts';

export const lockerProblems = defineProblems({
  email_not_verified: {
    status: 403,
    en: 'Verify your e-mail address to see your locker parcels.',
    tr: 'Dolaptaki kargolarınızı görmek için e-posta adresinizi doğrulayın.',
  },
  locker_not_found: {
    status: 404,
    en: 'There is no locker with this id.',
    tr: 'Bu kimliğe sahip bir kargo dolabı yok.',
  },
  parcel_already_deposited: {
    status: 409,
    en: 'This parcel has already been placed in a locker.',
    tr: 'Bu gönderi daha önce bir dolaba bırakılmış.',
  },
  invalid_pickup_code: {
    status: 404,
    en: 'This code opens no parcel in this locker.',
    tr: 'Bu kod, bu dolaptaki bir gönderiye ait değil.',
  },
});
