import { readFile } from 'node:fs/promises';
import * as z from 'zod/mini';
import { FONT_FILES } from '../../resources';
import { defineRoute, type Route } from '../route';

export const fontRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/auth/fonts/:weight.ttf',
    summary: 'Get a font of the sign-in pages',
    access: 'public',
    params: z.object({ weight: z.enum(['regular', 'bold']) }),
    produces: 'font/ttf',
    async handle({ params, response }) {
      const font = await readFile(FONT_FILES[params.weight]);
      response.type('ttf').set('Cache-Control', 'public, max-age=2592000').send(font);
    },
  }),
];
