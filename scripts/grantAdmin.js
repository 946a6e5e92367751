import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { grantRole } from '../functions/src/account/roles.js';

// Grants the admin role to a user who has a profile. It uses Application Default Credentials.

const [projectId, email] = process.argv.slice(2);
if (!projectId || !email) {
  console.error('Usage: node scripts/grantAdmin.js <project id> <e-mail address>');
  process.exit(1);
}

const app = initializeApp({ projectId });
const db = getFirestore(app);
const { uid: userId } = await getAuth(app).getUserByEmail(email.trim().toLowerCase());
await db.runTransaction(async (transaction) => grantRole(db, transaction, { userId, role: 'admin' }));
console.log(`${email} is an admin of ${projectId}.`);
