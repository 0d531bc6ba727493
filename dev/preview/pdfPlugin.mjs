import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium.js';

async function printPdf(html) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ format: 'Letter', printBackground: true });
  } finally {
    await browser.close();
  }
}

function addPdfRoute(server) {
  server.middlewares.use('/__pdf', async (request, response) => {
    response.setHeader('Content-Type', 'text/plain');
    try {
      const pdf = await printPdf(await text(request));
      response.end(pdf.toString('base64'));
    } catch (error) {
      server.config.logger.error(`PDF printing failed: ${error.message}`);
      response.statusCode = 500;
      response.end(error.message);
    }
  });
}

/** Answers POST /__pdf with the base64 PDF of the HTML in the request body. */
export function createPdfPlugin() {
  return {
    name: 'preview-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
