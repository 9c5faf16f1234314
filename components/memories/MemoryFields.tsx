import type { ReactNode } from 'react';

import { NotesField } from '@/components/fields/NotesField';
import { TagField } from '@/components/fields/TagField';
import { TitleField } from '@/components/fields/TitleField';
import { Card, StyledText } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { type Autosave, useEditedValue } from '@/hooks/useAutosave';
import { useDateFormatter } from '@/hooks/useClock';
import type { MemoryPatch } from '@/services/memories/memory.service';
import type { Memory } from '@/types/items';

import { useStyles } from './MemoryFields.styles';

const OVERFLOW_NOTICE = `A memory holds ${LIMITS.maxBodyLength.toLocaleString('en')} characters. The rest continues in a further memory.`;

interface MemoryFieldsProps {
  memory: Memory;
  autosave: Autosave<Required<MemoryPatch>>;
}

export function MemoryFields({ memory, autosave }: MemoryFieldsProps): ReactNode {
  const styles = useStyles();
  const { formatDateTime } = useDateFormatter();
  const value = useEditedValue(autosave, memory);
  const { updateValue } = autosave;

  return (
    <>
      <Card variant="sand" style={styles.textCard}>
        <TitleField value={value.title} onChange={(title) => updateValue({ title })} />
        <NotesField
          label="Body"
          placeholder="Add more"
          size="tall"
          title={value.title}
          value={value.body}
          onChange={(body) => updateValue({ body })}
          helperText={value.body.length > LIMITS.maxBodyLength ? OVERFLOW_NOTICE : undefined}
        />
        <StyledText variant="caption" color="textSecondary">
          {formatDateTime(memory.createdAt)}
        </StyledText>
      </Card>
      <TagField value={value.tags} onChange={(tags) => updateValue({ tags })} />
    </>
  );
}
