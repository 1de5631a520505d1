import { normalizeTypedText } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { TextField } from '../../components/TextField';

const MAX_CODE_LENGTH = 200;
const TONE_BY_STATUS = { accepted: 'success', rejected: 'error', ignored: 'info' };

/** Replaces the viewfinder when the user prefers to type, or when the camera cannot be used. */
export function ManualEntry({ scanner }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { cameraAccess, hasCamera, feedback, submitCode } = scanner;
  const code = normalizeTypedText(text);

  async function submitText() {
    if (code && (await submitCode(code)).status === 'accepted') {
      setText('');
    }
  }

  return (
    <Column>
      {!hasCamera && <CameraAccessNotice {...cameraAccess} />}
      <TextField
        label={t('scanner.codeLabel')}
        placeholder={t('scanner.codePlaceholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        submitBehavior={code ? 'submit' : 'blurAndSubmit'}
        maxLength={MAX_CODE_LENGTH}
        autoFocus={hasCamera}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <Button compact title={t('scanner.submitCode')} disabled={!code} onPress={submitText} />
      {feedback && <Banner tone={TONE_BY_STATUS[feedback.status]} title={feedback.message} />}
    </Column>
  );
}

function CameraAccessNotice({ status, recoverAccess }) {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        icon="camera-outline"
        title={t(`scanner.${status}.title`)}
        message={t(`scanner.${status}.message`)}
      />
      <Button
        compact
        variant="secondary"
        title={t(`scanner.${status}.action`)}
        onPress={recoverAccess}
      />
    </Column>
  );
}
