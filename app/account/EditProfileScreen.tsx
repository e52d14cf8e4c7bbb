import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardChangesSheet } from '@/components/form/DiscardChangesSheet';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { useInputAcrossSignIn } from '@/components/form/useInputAcrossSignIn';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useUpdateProfile } from '@/lib/api/account';
import { useMember } from '@/lib/auth/authStore';
import { formatPhoneInput } from '@/lib/format/phone';
import { createProfileSchema } from '@/lib/validation/account';

import { EmailCard } from './EmailCard';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const member = useMember();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: { name: member?.name ?? '', phone: formatPhoneInput(member?.phone ?? '') },
  });
  useInputAcrossSignIn(form);
  const submit = useSubmitHandler(form, (profile) =>
    updateProfile.mutateAsync(profile, {
      onSuccess: () => {
        showToast({ message: t('account.profileSaved') });
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('account.editProfile')}
      footer={
        <Button
          requiresConnection
          label={t('common.save')}
          isLoading={updateProfile.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormPhoneField
          control={form.control}
          name="phone"
          label={t('common.phone')}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </Card>
      {member && <EmailCard member={member} />}
      <MenuGroup>
        <MenuItem
          icon="key-outline"
          label={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </MenuGroup>
      <DiscardChangesSheet control={form.control} />
    </Screen>
  );
}
