import { showToast } from '../components/toastStore';
import { useServices } from '../context/ServicesContext';

export function useCopyText(): (text: string) => void {
  const { sharing } = useServices();
  return text => {
    sharing.copyText(text);
    showToast({ message: 'Copied' });
  };
}
