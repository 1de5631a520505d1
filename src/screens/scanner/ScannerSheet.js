import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ManualEntry } from './ManualEntry';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

/** Scans until the caller closes it. See `useScanner` for the result of `onCode`. */
export function ScannerSheet({ visible, title, hint, onCode, onClose }) {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <SheetScanner hint={hint} onCode={onCode} />
    </BottomSheet>
  );
}

function SheetScanner({ hint, onCode }) {
  const scanner = useScanner({ onCode });

  // The sheet usually opens from a focused field, whose keyboard would crowd out the viewfinder.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <>
      {scanner.showsCamera ? (
        <Card padded={false}>
          <Viewfinder scanner={scanner} hint={hint} />
        </Card>
      ) : (
        <ManualEntry scanner={scanner} />
      )}
      <ButtonRow>
        {scanner.actions.map(({ icon, label, onPress }) => (
          <Button
            key={label}
            compact
            variant="neutral"
            icon={icon}
            title={label}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </>
  );
}
