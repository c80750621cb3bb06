import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ListingLinkSteps } from '../components/edit/ListingLinkSteps';
import { SavedListingNotice } from '../components/edit/SavedListingNotice';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Footnote } from '../components/ui/Footnote';
import { FormBody } from '../components/ui/FormBody';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { StackScreen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TextField } from '../components/ui/TextField';
import { TextLink } from '../components/ui/TextLink';
import { useListingImport } from '../hooks/useListingImport';
import { useListingUrlInput } from '../hooks/useListingUrlInput';
import type { ScreenProps } from '../types/navigation.types';

export function AddFromUrlScreen({ navigation }: ScreenProps<'AddFromUrl'>): ReactElement {
  const { t } = useTranslation();
  const { text, isFromClipboard, issue, setText, pasteText, validateText } = useListingUrlInput();
  const { isFetching, importListing } = useListingImport();
  const isOtherSuumoPage = issue === 'notUsedCondominium';

  function submitText(): void {
    Keyboard.dismiss();
    const listingUrl = validateText();
    if (listingUrl !== null) void importListing(listingUrl);
  }

  const clearButton = (
    <IconButton icon="close-circle" variant="plain" label={t('edit.url.clear')} onPress={() => setText('')} />
  );
  return (
    <StackScreen title={t('edit.url.title')}>
      <FormBody
        actions={
          <Button label={t('edit.url.fetch')} isBusy={isFetching} onPress={submitText} className="flex-1" />
        }
      >
        <Card title={t('edit.url.heading')} className="gap-3.5">
          <Text tone="muted" className="-mt-2.5">
            {t('edit.url.message')}
          </Text>
          <TextField
            label={t('edit.fields.listingUrl')}
            value={text}
            placeholder="https://suumo.jp/ms/chuko/…"
            hint={isFromClipboard ? t('edit.url.fromClipboard') : undefined}
            error={issue && !isOtherSuumoPage ? t(`edit.url.issues.${issue}`) : undefined}
            trailing={text !== '' && !isFetching && clearButton}
            readOnly={isFetching}
            multiline
            inputClassName="max-h-40 min-h-24"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            submitBehavior="blurAndSubmit"
            onChangeText={setText}
            onSubmitEditing={submitText}
          />
          {isOtherSuumoPage && (
            <Notice
              tone="negative"
              message={t('edit.importFailed')}
              detail={t('edit.url.issues.notUsedCondominium')}
            />
          )}
          <SavedListingNotice text={text} />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Button
              variant="tonal"
              isCompact
              icon="content-paste"
              label={t('edit.url.paste')}
              isDisabled={isFetching}
              onPress={() => void pasteText()}
            />
            <TextLink
              label={t('edit.url.enterManually')}
              onPress={() => navigation.replace('Edit', { mode: 'manual' })}
            />
          </View>
        </Card>
        <ListingLinkSteps />
        <Footnote icon="lock-outline" text={t('edit.url.privacy')} />
      </FormBody>
    </StackScreen>
  );
}
