import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { useMember } from '@/lib/auth/authStore';
import { formatPhoneInput } from '@/lib/format/phone';

import type { StepProps } from './composerForm';

export function SenderStep({ form }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();

  // Not a default value, because a guest can sign in with a draft under way.
  useEffect(() => {
    if (!member) return;
    const { senderName, senderPhone } = form.getValues();
    if (!senderName) form.setValue('senderName', member.name);
    if (!senderPhone) form.setValue('senderPhone', formatPhoneInput(member.phone));
  }, [form, member]);

  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="senderName"
          label={t('telegrams.composer.senderName')}
          hint={t('telegrams.composer.senderNameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('senderPhone')}
        />
        <FormPhoneField
          control={form.control}
          name="senderPhone"
          label={t('telegrams.senderPhone')}
          hint={t('telegrams.composer.senderPhoneHint')}
        />
      </Card>
      {!member && (
        <MenuGroup>
          <MenuItem
            icon="person"
            label={t('telegrams.composer.signIn')}
            description={t('telegrams.composer.signInHint')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </MenuGroup>
      )}
    </>
  );
}
