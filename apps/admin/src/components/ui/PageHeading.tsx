import type { ReactElement, ReactNode } from 'react';

export function PageHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className="row page-heading">
      <h1 className="flexible">{title}</h1>
      {children}
    </div>
  );
}
