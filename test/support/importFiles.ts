import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

export function readImportFixture(name: string) {
  return readFileSync(`test/fixtures/import/${name}`, 'utf8');
}

/** A value that is not a string is written as JSON. */
export function buildZip(contentsByName: Record<string, unknown>) {
  const entries = Object.entries(contentsByName).map(([name, content]) => [
    name,
    strToU8(typeof content === 'string' ? content : JSON.stringify(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function buildKeepZip() {
  const times = { createdTimestampUsec: 1.7e15, userEditedTimestampUsec: 1.71e15 };
  return buildZip({
    'Takeout/Notizen/Gate.json': {
      ...times,
      title: 'Gate code',
      textContent: '4417, then hash',
      isPinned: true,
      labels: [{ name: 'home' }],
      attachments: [{ filePath: 'gate.jpeg', mimetype: 'image/jpeg' }],
    },
    'Takeout/Notizen/Gate.html': '<html></html>',
    'Takeout/Notizen/gate.jpg': 'image bytes',
    'Takeout/Notizen/Shopping.json': {
      ...times,
      title: 'Shopping',
      listContent: [
        { text: 'Oat milk', isChecked: false },
        { text: 'Lemons', isChecked: true },
      ],
    },
    'Takeout/Notizen/Tune.json': {
      ...times,
      title: '',
      textContent: 'Tune for the chorus',
      attachments: [{ filePath: 'tune.3gpp', mimetype: 'audio/3gpp' }],
    },
    'Takeout/Notizen/tune.3gp': 'audio bytes',
    'Takeout/Notizen/Old.json': { ...times, title: 'Old', textContent: 'x', isTrashed: true },
    'Takeout/Notizen/Labels.txt': 'home',
  });
}
