import { ConnectionScreen } from '@/screens/connections/ConnectionScreen';
import { ConnectionsScreen } from '@/screens/connections/ConnectionsScreen';
import { LiveReaderScreen } from '@/screens/connections/LiveReaderScreen';
import { NewConnectionScreen } from '@/screens/connections/NewConnectionScreen';
import { AddDeviceScreen } from '@/screens/devices/AddDeviceScreen';
import { DeviceDetailScreen } from '@/screens/devices/DeviceDetailScreen';
import { DeviceEditorScreen } from '@/screens/devices/DeviceEditorScreen';
import { DevicesScreen } from '@/screens/devices/DevicesScreen';

/** @type {import('.').Route[]} */
export const devicesRoutes = [
  { name: 'Devices', component: DevicesScreen, path: 'devices' },
  { name: 'DeviceDetail', component: DeviceDetailScreen, path: 'devices/:id', tab: 'Devices' },
  { name: 'DeviceEditor', component: DeviceEditorScreen },
  { name: 'AddDevice', component: AddDeviceScreen, path: 'add-device' },
  { name: 'Connections', component: ConnectionsScreen, path: 'connections' },
  { name: 'Connection', component: ConnectionScreen },
  { name: 'NewConnection', component: NewConnectionScreen },
  { name: 'LiveReader', component: LiveReaderScreen, path: 'live-reader' },
];
