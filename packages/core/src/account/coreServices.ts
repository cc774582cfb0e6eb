import type { ApiClient } from '../api/apiClient';
import type {
  AccountStorage,
  Billing,
  BillingAccount,
  Clock,
  Connectivity,
  CreateId,
  Fetch,
  ImageProcessor,
  LocationProvider,
  Printer,
  Recorder,
  ReportError,
  SecureStorage,
  Transcriber,
} from '../ports';

/** Everything that `core` needs from the platform. An entry point creates it once. */
export interface CoreServices {
  apiUrl: string;
  fetch: Fetch;
  clock: Clock;
  createId: CreateId;
  reportError: ReportError;
  connectivity: Connectivity;
  secureStorage: SecureStorage;
  accountStorage: AccountStorage;
  recorder: Recorder;
  locationProvider: LocationProvider;
  imageProcessor: ImageProcessor;
  printer: Printer;
  createTranscriber(api: ApiClient): Transcriber;
  createBilling(account: BillingAccount): Billing;
}
