import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';

const rootElement = document.getElementById('root');
if (rootElement === null) throw new Error('index.html has no element with id "root".');

const services = await createPreviewServices(new URLSearchParams(location.search).get('scenario') ?? '');
createRoot(rootElement).render(<App services={services} />);
