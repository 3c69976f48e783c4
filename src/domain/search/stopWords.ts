/** Words that are also common names, such as "will" and "may", are deliberately absent. */
export const STOP_WORDS = new Set(
  `a about an and are as at be been but by called did does for from had has have he her hes him his i in into is it
  its likes loves me met my named of on one or our person she shes some someone that the their them they this to
  was we were what when where which who whos whose with you`.split(/\s+/),
);
