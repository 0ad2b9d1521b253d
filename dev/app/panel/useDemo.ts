import axios from 'axios';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { DEV_PATHS, type DemoDescription } from '../../demoApi';
import { useSimulator } from '../simulator';

const REFRESH_INTERVAL_MS = 5000;

function refreshSelectedSite({ sites, defaultSiteId }: DemoDescription): void {
  const selectedSite = useSimulator.getState().site;
  const site =
    sites.find(({ id }) => id === selectedSite?.id) ??
    sites.find(({ id }) => id === defaultSiteId) ??
    null;
  if (!shallow(site, selectedSite)) useSimulator.setState({ site });
}

/** Polls, because the back office can add a site, move its pin or replace its token. */
export function useDemo(): DemoDescription | null {
  const [demo, setDemo] = useState<DemoDescription | null>(null);
  useEffect(() => {
    let serverProcessId: number | undefined;

    async function loadDemo(): Promise<void> {
      // The request fails while the server restarts. The next one follows.
      const response = await axios.get<DemoDescription>(DEV_PATHS.demo).catch(() => null);
      if (!response) return;
      // A restart of the server closes the hot-reload socket, which Metro's client does not reopen.
      serverProcessId ??= response.data.serverProcessId;
      if (serverProcessId !== response.data.serverProcessId) window.location.reload();
      refreshSelectedSite(response.data);
      setDemo(response.data);
    }
    void loadDemo();
    const timer = setInterval(loadDemo, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return demo;
}
