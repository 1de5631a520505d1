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

  return (
    <>
      <ListRow
        chevron
        icon="create-outline"
        title={draft.note ?? t('stock.addNote')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NoteSheet draft={draft} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function NoteSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stockDocumentNoteSchema),
    defaultValues: { note: draft.note ?? '' },
  });

  const saveNote = handleSubmit((fields) => {
    draft.setFields(fields);
    onClose();
  });

  return (
    <BottomSheet
      visible
      title={t('stock.addNote')}
      isDirty={formState.isDirty}
      onClose={onClose}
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
  );
}
