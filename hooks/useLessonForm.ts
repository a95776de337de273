import { useIsFocused, useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit/object';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import { noteInput, parseIfValid } from '@/rules/forms/inputSchemas';
import { getLessonValues, lessonFormSchema, type LessonFormValues } from '@/rules/forms/lessonForm';
import type { Lesson, LessonNotes } from '@/rules/records/types';
import { type LessonInput, updateLesson } from '@/rules/schedule/commands';
import { findLesson } from '@/rules/studio/studio';

import { useActions, useAppStore } from './useAppStore';
import { useIsAppActive } from './useIsAppActive';
import { type SchemaForm, useSchemaForm, useSubmit } from './useSchemaForm';

export interface LessonForm {
  form: SchemaForm<LessonFormValues, LessonInput>;
  saveLesson: (input: LessonInput) => Promise<boolean>;
  /** Saves any edits, then calls `openScreen`. Every screen that opens over the form must go through this. */
  saveThenOpen: (openScreen: () => void) => Promise<void>;
}

export function useLessonForm(lesson: Lesson): LessonForm {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { runCommand, showToast } = useActions();
  const form = useSchemaForm(lessonFormSchema, getLessonValues(lesson));
  const { control, reset } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const submitForm = useSubmit(form);

  function saveLesson(input: LessonInput): Promise<boolean> {
    const editedFields = pickBy(input, (_value, name) => Boolean(dirtyFields[name]));
    return runCommand(updateLesson(lesson, editedFields), 'Lesson saved');
  }

  function saveThenOpen(openScreen: () => void): Promise<void> {
    return submitForm(async (input) => {
      if (!isDirty || (await saveLesson(input))) openScreen();
    });
  }

  // A screen opened over the form can change the lesson.
  useEffect(() => {
    if (!isFocused) reset(getLessonValues(lesson));
  }, [isFocused, lesson, reset]);

  // It can also remove a weekly lesson, by changing its slot or archiving its student.
  const isRemoved = useAppStore(({ studio }) => lesson.kind === 'regular' && !findLesson(studio, lesson));
  useEffect(() => {
    if (!isFocused || !isRemoved) return;
    showToast('That lesson is no longer on the schedule');
    navigation.goBack();
  }, [isFocused, isRemoved, navigation, showToast]);

  // The system can terminate an app in the background without warning.
  const saveEditedNotes = useEffectEvent(async () => {
    const editedNotes = new Map<keyof LessonNotes, string>();
    for (const name of ['progress', 'homework', 'special'] as const) {
      const note = parseIfValid(noteInput, form.getValues(name));
      if (dirtyFields[name] && note !== undefined) editedNotes.set(name, note);
    }
    if (editedNotes.size === 0) return;
    const isSaved = await runCommand(updateLesson(lesson, Object.fromEntries(editedNotes)));
    if (isSaved) editedNotes.forEach((note, name) => form.resetField(name, { defaultValue: note }));
  });
  useEffect(() => {
    if (!isAppActive) void saveEditedNotes();
  }, [isAppActive]);

  return { form, saveLesson, saveThenOpen };
}
