import { type ReactNode, useState } from 'react';

import { ListRow, PagedListView, Screen, Sheet, Typography } from '@/components/ui';
import { usePagedList } from '@/hooks/usePagedList';
import type { Page } from '@/types/items';
import type { LicenseNotice } from '@/types/licenses';

interface LicensedPackage {
  name: string;
  notice: LicenseNotice;
}

async function loadPackages(): Promise<Page<LicensedPackage>> {
  const { notices } = await import('@/assets/licenses.json');
  const packages = notices.flatMap((notice) =>
    notice.packageNames.map((name) => ({ name, notice })),
  );
  return {
    items: packages.sort((left, right) => (left.name < right.name ? -1 : 1)),
    nextCursor: null,
  };
}

export function LicensesScreen(): ReactNode {
  const list = usePagedList(['licenses'], loadPackages);
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen title="Licences" isScrollable={false}>
      <PagedListView
        list={list}
        keyExtractor={(item) => item.name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.notice.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
        emptyState={null}
      />
      {openPackage && (
        <Sheet isOpen title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <Typography variant="caption" selectable>
            {openPackage.notice.text}
          </Typography>
        </Sheet>
      )}
    </Screen>
  );
}
