import { showToast } from '../components/toastStore';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens an absolute URL, or a page of the server such as `/privacy`. */
export function useOpenUrl(): (url: string) => void {
  const { apiBaseUrl, device } = useServices();
  return url => {
    device
      .openUrl(url.startsWith('/') ? apiBaseUrl + url : url)
      .catch(() => showToast({ message: "Couldn't open that page." }));
  };
}
