import { detectMessageRisk } from '../../features/chat/message-risk.ts';
import { serveThreadCalls } from './thread-calls.ts';

serveThreadCalls({ detectMessageRisk });
