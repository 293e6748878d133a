import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/state/toast';

type Action<Args extends unknown[]> = {
  /** Resolves to whether it worked. A second tap while the first is under way does nothing. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
  error: string | null;
};

/** A save that the user waits for. A failure is a toast, or with `inline` the `error` for the form to show. */
export function useAction<Args extends unknown[]>(save: (...args: Args) => Promise<unknown>, { inline = false } = {}): Action<Args> {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const underWay = useRef(false);

  async function run(...args: Args) {
    if (underWay.current) return false;
    underWay.current = true;
    setStatus('busy');
    try {
      await save(...args);
      setStatus('idle');
      return true;
    } catch (error) {
      console.warn(error);
      setStatus('failed');
      if (!inline) showToast({ message: t('common.error.save') });
      return false;
    } finally {
      underWay.current = false;
    }
  }

  return { run, busy: status === 'busy', error: status === 'failed' ? t('common.error.save') : null };
}
