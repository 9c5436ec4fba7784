import { createCommonServices } from '../commonServices.js';
import { createDocumentService } from './DocumentService.js';
import { createFileService } from './FileService.js';
import { createFontService } from './FontService.js';
import { createFullScreenService } from './FullScreenService.js';
import { createIncomingService } from './IncomingService.js';
import { createKeyPressService } from './KeyPressService.js';
import { createKeyValueService } from './KeyValueService.js';
import { createMailService } from './MailService.js';
import { createMicrophoneService } from './MicrophoneService.js';
import { createPrintService } from './PrintService.js';
import { createSafetyCopyService } from './SafetyCopyService.js';
import { createSampleService } from './SampleService.js';
import { createSpeakerService } from './SpeakerService.js';
import { createTakeFileService } from './TakeFileService.js';
import { createTransferService } from './TransferService.js';
import { createVaultService } from './VaultService.js';

export function createBrowserServices() {
  return createCommonServices({
    hasAddressBar: true,
    documents: createDocumentService(),
    files: createFileService(),
    fonts: createFontService(),
    fullScreen: createFullScreenService(),
    incoming: createIncomingService(),
    keyPresses: createKeyPressService(),
    keyValue: createKeyValueService(),
    mail: createMailService(),
    microphone: createMicrophoneService(),
    print: createPrintService(),
    safetyCopy: createSafetyCopyService(),
    samples: createSampleService(),
    speaker: createSpeakerService(),
    takeFiles: createTakeFileService(),
    transfers: createTransferService(),
    vault: createVaultService(),
  });
}
