import type { ReactNode } from 'react';

import { type IconName, SettingsGroup, SettingsRow } from '@/components/ui';

const SOURCES: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'logo-google',
    title: 'Google Keep and Tasks',
    description: 'The zip from Google Takeout',
  },
  {
    icon: 'checkbox-outline',
    title: 'Todoist, TickTick, Tasks.org',
    description: 'Their backup or export file',
  },
  {
    icon: 'calendar-outline',
    title: 'iCalendar to-dos',
    description: 'From Nextcloud, Thunderbird and others',
  },
  {
    icon: 'document-text-outline',
    title: 'Markdown, text, todo.txt',
    description: 'One file, or a zip of them',
  },
  { icon: 'grid-outline', title: 'Any spreadsheet', description: 'As CSV, with a Title column' },
  { icon: 'archive-outline', title: 'OhAlso', description: 'A JSON or zip export' },
];

export function ImportSources(): ReactNode {
  return (
    <SettingsGroup
      title="What you can bring"
      footnote="The file stays on your phone. You'll see what's in it before anything is added."
    >
      {SOURCES.map((source) => (
        <SettingsRow key={source.title} {...source} />
      ))}
    </SettingsGroup>
  );
}
