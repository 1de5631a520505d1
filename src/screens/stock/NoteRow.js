import { zodResolver } from '@hookform/resolvers/zod';
import { stockDocumentNoteSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';

/** Shows a draft's note, and edits it in a sheet. */
export function NoteRow({ draft }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(stockDocumentNoteSchema),
    defaultValues: { note: draft.note ?? '' },
  });

  const saveNote = handleSubmit((fields) => {
    draft.setFields(fields);
    setIsEditing(false);
  });

  return (
    <>
      <ListRow
        chevron
        icon="create-outline"
        title={draft.note ?? t('stock.addNote')}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        visible={isEditing}
        title={t('stock.addNote')}
        onClose={() => setIsEditing(false)}
        footer={<Button title={t('common.save')} onPress={saveNote} />}
      >
        <FormTextField
          autoFocus
          control={control}
          name="note"
          label={t('stock.note')}
          placeholder={t('stock.notePlaceholder')}
          onSubmitEditing={saveNote}
        />
      </BottomSheet>
    </>
  );
}
