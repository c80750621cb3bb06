import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiKeyGuide } from '../components/settings/ApiKeyGuide';
import { SavedKeyCard } from '../components/settings/SavedKeyCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { FormBody } from '../components/ui/FormBody';
import { IconButton } from '../components/ui/IconButton';
import { StackScreen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { MAX_API_KEY_LENGTH } from '../config/limits';
import { normalizeApiKey } from '../domain/settings/apiKeyInput';
import { useActions, useConnection } from '../hooks/useAppContext';
import { useRunAction } from '../hooks/useRunAction';
import type { ScreenProps } from '../types/navigation.types';
import { showToast } from '../utils/showToast';

export function ApiKeyScreen({ navigation }: ScreenProps<'ApiKey'>): ReactElement {
  const { t } = useTranslation();
  const { saveApiKey } = useActions();
  const runAction = useRunAction();
  const status = useConnection((state) => state.apiKeyStatus);
  const [text, setText] = useState('');
  const [isMasked, setIsMasked] = useState(true);
  const [isChecking, setIsChecking] = useState(false);
  const [failure, setFailure] = useState<'empty' | 'rejected' | 'unreachable' | null>(null);
  const isSavedRef = useRef(false);
  const hasKey = status === 'available' || status === 'rejected';

  async function saveKey(): Promise<void> {
    const apiKey = normalizeApiKey(text);
    if (apiKey === '') return setFailure('empty');

    const outcome = await saveApiKey(apiKey);
    if (outcome !== 'saved') return setFailure(outcome);
    isSavedRef.current = true;
    showToast('success', t('settings.apiKey.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitKey(): void {
    if (isChecking) return;
    setFailure(null);
    setIsChecking(true);
    void runAction(saveKey).then(() => setIsChecking(false));
  }

  const submitLabel = t(isChecking ? 'settings.apiKey.checking' : 'settings.apiKey.submit');
  return (
    <StackScreen title={t('settings.apiKey.title')}>
      <FormBody
        actions={<Button label={submitLabel} isBusy={isChecking} className="flex-1" onPress={submitKey} />}
      >
        {hasKey && <SavedKeyCard isRejected={status === 'rejected'} />}
        <Card>
          <TextField
            label={t(hasKey ? 'settings.apiKey.newField' : 'settings.apiKey.field')}
            hint={t('settings.apiKey.storage')}
            error={failure ? t(`settings.apiKey.errors.${failure}`) : undefined}
            placeholder={t('settings.apiKey.placeholder')}
            value={text}
            maxLength={MAX_API_KEY_LENGTH}
            secureTextEntry={isMasked}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(newText) => {
              setText(newText);
              setFailure(null);
            }}
            onSubmitEditing={submitKey}
            trailing={
              <IconButton
                variant="plain"
                icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
                label={t(isMasked ? 'settings.apiKey.show' : 'settings.apiKey.hide')}
                onPress={() => setIsMasked(!isMasked)}
              />
            }
          />
        </Card>
        {status !== 'available' && <ApiKeyGuide />}
      </FormBody>
      <DiscardGuard hasChanges={text !== ''} isSavedRef={isSavedRef} />
    </StackScreen>
  );
}
