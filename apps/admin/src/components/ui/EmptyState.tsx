import type { ReactElement } from 'react';

export function EmptyState({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <div className="empty-state">
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
    </div>
  );
}
