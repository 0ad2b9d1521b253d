import { SECOND_MS } from '@crewstamp/core';
import axios from 'axios';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

export interface Sms {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

/** Posts each message as JSON. Credentials in `gatewayUrl` are sent as HTTP Basic authentication. */
export function createSmsGateway(gatewayUrl: string): SmsSender {
  return {
    async sendSms(sms) {
      await axios.post(gatewayUrl, sms, { timeout: GATEWAY_TIMEOUT_MS }).catch((error: Error) => {
        // An axios error holds the request, with the code and the credentials, and would be logged.
        throw new Error(`The SMS gateway failed: ${error.message}`);
      });
    },
  };
}
