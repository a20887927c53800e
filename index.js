/** Production entry point: starts the app with the phone's services. */
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { crashReporter } from '@/services/crashReporter';
import { nativeServices } from '@/services/nativeServices';
import { pushGateway } from '@/services/pushGateway';
import { requireHttpsUrl } from '@/utils/requireHttpsUrl';

const services = {
  ...nativeServices,
  apiUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  crashReporter,
  pushGateway,
};

registerRootComponent(function Root() {
  return <App services={services} />;
});
