import './BookingSearchForm.css';

import { Search } from 'lucide-react';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

/** The text travels in the history entry's state, so that no email or phone number ends up in a URL. */
export function BookingSearchForm(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    function focusOnShortcut(event: KeyboardEvent): void {
      if (event.key === 'k' && (event.ctrlKey || event.metaKey)) {
        event.preventDefault();
        inputRef.current?.focus();
        inputRef.current?.select();
      }
    }
    window.addEventListener('keydown', focusOnShortcut);
    return () => window.removeEventListener('keydown', focusOnShortcut);
  }, []);

  return (
    <form
      className="booking-search"
      role="search"
      onSubmit={event => {
        event.preventDefault();
        void navigate('/bookings/search', { state: searchText });
      }}
    >
      <Search />
      <input
        ref={inputRef}
        className="control"
        type="search"
        aria-label={t('bookings.search.label')}
        aria-keyshortcuts="Control+K Meta+K"
        title={t('bookings.search.label')}
        placeholder={t('bookings.search.placeholder')}
        value={searchText}
        onChange={event => setSearchText(event.target.value)}
      />
      <kbd>Ctrl K</kbd>
    </form>
  );
}
