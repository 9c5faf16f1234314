import { type ReactNode, useState } from 'react';

import { ListRow, PagedListView, Screen, Sheet, StyledText } from '@/components/ui';
import { usePagedList } from '@/hooks/usePagedList';
import type { Page } from '@/types/items';
import type { LicenseNotice } from '@/types/licenses';
import { joinParagraphs } from '@/utils/text';

interface LicensedPackage {
  /** The package name. */
  id: string;
  notice: LicenseNotice;
}

async function loadPackages(): Promise<Page<LicensedPackage>> {
  const { notices } = await import('@/assets/licenses.json');
  const packages = notices.flatMap((notice) => notice.packageNames.map((id) => ({ id, notice })));
  return {
    items: packages.sort((left, right) => (left.id < right.id ? -1 : 1)),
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
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ListRow
            title={item.id}
            subtitle={item.notice.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
        emptyState={null}
      />
      {openPackage && (
        <Sheet isOpen title={openPackage.id} onClose={() => setOpenPackage(null)}>
          <StyledText variant="caption" selectable>
            {joinParagraphs(openPackage.notice.paragraphs)}
          </StyledText>
        </Sheet>
      )}
    </Screen>
  );
}
