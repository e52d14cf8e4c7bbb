import { defineProblems } from '../../http/problems.ts';

export const savedItemProblems = defineProblems({
  saved_items_full: {
    status: 409,
    en: 'This list holds up to {limit} entries. Delete one to make room.',
    tr: 'Bu listeye en fazla {limit} kayıt eklenebilir. Yer açmak için birini silin.',
  },
});
