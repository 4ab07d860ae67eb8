import type { ReactNode } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-mm-dd` or `hh:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** The visible content; pressing it opens the platform's picker. */
  children: ReactNode;
}
