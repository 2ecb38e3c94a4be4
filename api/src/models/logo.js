import { defineTable } from '../db/table.js';

/** A logo has the id of its organisation, whose own row is read too often to carry a picture. `png` is in Base64. */
export const Logo = defineTable('logos', { columns: {}, sealed: ['png', 'width', 'height'] });
