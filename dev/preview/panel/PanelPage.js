// The desktop page: the app in a device frame, beside the controls of the simulated device.
import Icon from '../Icon.js';
import AppSection from './AppSection.js';
import ClockSection from './ClockSection.js';
import CmmsSection from './CmmsSection.js';
import DeviceFrame from './DeviceFrame.js';
import HardwareSection from './HardwareSection.js';
import LoginsSection from './LoginsSection.js';
import NetworkSection from './NetworkSection.js';
import SubmissionsSection from './SubmissionsSection.js';
import { useCmmsSite } from './useCmmsSite.js';

const PanelPage = () => {
    const site = useCmmsSite();
    return (
        <main className="panel-page">
            <DeviceFrame />
            <aside className="panel" aria-label="Preview controls">
                <header>
                    <span className="panel-logo">
                        <Icon name="wrench-clock" size={24} />
                    </span>
                    <div>
                        <h1>ShiftWrench preview</h1>
                        <p>The phone app on a simulated device, with a local backend.</p>
                    </div>
                </header>
                <div className="panel-sections">
                    <div>
                        <LoginsSection />
                        <NetworkSection />
                        <ClockSection />
                        <AppSection />
                    </div>
                    <div>
                        <HardwareSection />
                        {site && <CmmsSection key={site.userId} site={site} />}
                        <SubmissionsSection site={site} />
                    </div>
                </div>
            </aside>
        </main>
    );
};

export default PanelPage;
