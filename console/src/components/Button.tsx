import './Button.css';

import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'ghost';
  icon?: LucideIcon;
  /** Ignores clicks, and keeps the keyboard focus, which `disabled` would drop. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(
        'button',
        `button-${variant}`,
        !children && 'button-icon',
      )}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle className="spinner" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({
  label,
  ...buttonProps
}: Omit<ButtonProps, 'children'> & {
  label: string;
  icon: LucideIcon;
}): ReactElement {
  return (
    <Button variant="ghost" aria-label={label} title={label} {...buttonProps} />
  );
}
