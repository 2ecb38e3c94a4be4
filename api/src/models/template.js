import { DataTypes } from 'sequelize';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER } = DataTypes;

export const Template = defineTable('templates', {
  columns: { folderCount: INTEGER, taskCount: INTEGER, itemCount: INTEGER, updatedAt: DATE, version: INTEGER },
  sealed: ['name', 'description'],
});

export const TemplateContent = defineTable('template_contents', { columns: {}, sealed: ['folders', 'internalFolders', 'tasks', 'sections'] });
