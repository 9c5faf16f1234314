import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { SettingsRow } from '@/components/ui';

import { ExportSheet } from './ExportSheet';

export function TransferSettingsRows(): ReactNode {
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="enter-outline"
        title="Import"
        description="From Keep, Todoist and more"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="exit-outline"
        title="Export"
        description="Markdown, JSON or iCalendar"
        onPress={() => setIsExportOpen(true)}
      />
      <ExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}
