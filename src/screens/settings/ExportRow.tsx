import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { ExportSheet } from './ExportSheet';

export function ExportRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        title="Export my data"
        onPress={() => setIsSheetOpen(true)}
      />
      <ExportSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
