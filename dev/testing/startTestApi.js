import express from 'express';

import { createServerClient } from '../accounts/createServerClient';
import { createUserFactory } from '../accounts/createUserFactory';
import { createApiStandIn } from '../api/createApiStandIn';
import { getBalance } from '../api/credits';
import { findById, sendApiError } from '../api/http';
import { ReceiptIssuer } from '../billing/ReceiptIssuer';
import { Mailbox } from '../mailbox/Mailbox';
import { ProviderSimulator } from '../providers/ProviderSimulator';
import { startHttpServer } from '../support/httpServer';
import { createRequestInterceptor } from './createRequestInterceptor';

const runningServers = [];

afterEach(() =>
  Promise.all(runningServers.splice(0).map(server => server.stop())),
);

/** Starts an empty API stand-in, which stops after the current test. */
export async function startTestApi() {
  const providers = new ProviderSimulator();
  const mailbox = new Mailbox();
  const receipts = new ReceiptIssuer('test-secret');
  const standIn = createApiStandIn({ providers, mailbox, receipts });
  const { interceptRequest, ...interceptor } = createRequestInterceptor();

  // Test users have their own listener, so that their requests are neither
  // recorded nor affected by injected faults.
  const setupServer = await startHttpServer(standIn.app);
  const appServer = await startHttpServer(
    express().use(express.json(), interceptRequest, standIn.app, sendApiError),
  );
  runningServers.push(setupServer, appServer);
  const getBaseUrl = ({ url }) => url.replace('http:', 'https:');
  const client = createServerClient(getBaseUrl(setupServer));

  return {
    ...interceptor,
    baseUrl: getBaseUrl(appServer),
    catalog: standIn.catalog,
    providers,
    createUser: createUserFactory({ client, mailbox, receipts }),
    dropConnections: appServer.closeConnections,
    getSignInCode: email => mailbox.listMessages(email)[0].code,
    issueReceipt: purchase => receipts.issueReceipt(purchase),
    setCreditBalance(userId, creditBalance) {
      getBalance(findById(standIn.users, userId)).creditBalance = creditBalance;
    },
  };
}
