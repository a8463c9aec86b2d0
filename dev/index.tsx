import { registerRootComponent } from 'expo';
import { createApp } from '@/src/shell';
import { Stage } from './panel/Stage';
import { createBrowserPorts } from './ports';

const Aridaka = createApp(createBrowserPorts());

registerRootComponent(() => (
  <Stage>
    <Aridaka />
  </Stage>
));
