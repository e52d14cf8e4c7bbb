import type { RouteDefinition } from '@/app/navigation/types';

import { RecipientEditorScreen } from './RecipientEditorScreen';
import { SavedRecipientsScreen } from './SavedRecipientsScreen';
import { SavedTextsScreen } from './SavedTextsScreen';
import { TextEditorScreen } from './TextEditorScreen';

export type SavedItemsRouteParams = {
  SavedTexts: undefined;
  SavedRecipients: undefined;
  /** Without an `id`, an editor adds an item. */
  SavedTextEditor: { id: string } | undefined;
  SavedRecipientEditor: { id: string } | undefined;
};

export const savedItemsRoutes: RouteDefinition[] = [
  { name: 'SavedTexts', component: SavedTextsScreen, path: 'saved-texts', isMemberOnly: true },
  {
    name: 'SavedRecipients',
    component: SavedRecipientsScreen,
    path: 'saved-recipients',
    isMemberOnly: true,
  },
  { name: 'SavedTextEditor', component: TextEditorScreen, isMemberOnly: true },
  { name: 'SavedRecipientEditor', component: RecipientEditorScreen, isMemberOnly: true },
];
