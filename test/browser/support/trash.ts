import type { AppDriver } from './appDriver';

export function moveToTrash(app: AppDriver, items: { id: string }[]) {
  return app.runWithServices(
    async ({ trash }, ids) => {
      await trash.moveToTrash(ids);
    },
    items.map((item) => item.id),
  );
}

export function countTrash(app: AppDriver) {
  return app.runWithServices(({ trash }) => trash.countTrash());
}
