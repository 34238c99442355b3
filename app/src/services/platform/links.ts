import {Linking} from 'react-native';

/** On iOS the link that starts the app comes only as the event, just after the first render. */
export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({url}) => listener(url));
  void Linking.getInitialURL().then(url => url && listener(url));
  return () => subscription.remove();
}
