import { showToast } from '../components/common';
import { isDiskFullError } from '../services/media/isDiskFullError';
import { useServices } from './useServices';

/** Returns an error handler that shows `summary` with what to do next, and records the error. */
export function useFailureToast(summary: string): (error: unknown) => void {
  const { crashReporter } = useServices();
  return error => {
    if (isDiskFullError(error)) {
      showToast(`${summary} This phone is out of space.`, 'danger');
    } else {
      crashReporter.recordError(error);
      showToast(`${summary} Try again.`, 'danger');
    }
  };
}
