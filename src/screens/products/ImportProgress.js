import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';

/** The upload's progress, then `serverStep`: the text for what the server does with the file. */
export function ImportProgress({ uploadFraction, serverStep }) {
  const { t } = useTranslation();
  const percent = Math.floor(uploadFraction * 100);
  const label = percent < 100 ? t('productFiles.uploading', { percent }) : serverStep;

  return (
    <Column gap="sm">
      <Row gap="sm" justify="center">
        <Spinner />
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
      </Row>
      <ProgressBar value={uploadFraction} label={label} />
    </Column>
  );
}
