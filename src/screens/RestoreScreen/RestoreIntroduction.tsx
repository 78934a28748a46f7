import type { ReactNode } from 'react';
import { SummaryCard } from '../../components/backup/SummaryCard';
import { Button, ListGroup, ListRow, ScrollLayout } from '../../components/common';

export function RestoreIntroduction({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <ScrollLayout
      footer={<Button label="Choose file" icon="folder-zip-outline" onPress={onChooseFile} />}
    >
      <SummaryCard
        icon="backup-restore"
        label="From any phone"
        title="Bring your finds back"
        detail="Choose the zip file of a Toothline backup."
      />
      <ListGroup title="How it works">
        <ListRow
          icon="eye-outline"
          title="You see it first"
          detail="Nothing changes until you confirm."
        />
        <ListRow
          icon="shield-check-outline"
          title="No find is deleted"
          detail="The backup is added to what is on this phone."
        />
        <ListRow
          icon="update"
          title="The latest edit wins"
          detail="A find that is in both keeps its newer version."
        />
      </ListGroup>
    </ScrollLayout>
  );
}
