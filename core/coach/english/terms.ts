export const SELF = '(my ?self|him ?self|her ?self|themsel*)';
export const CANNOT = '(cant|cannot|can not|couldnt|unable to|(can )?(barely|hardly)|struggl* to)';
export const NOT = '(not|isnt|arent|wont|doesnt|dont|didnt|hasnt|havent|stopped|no longer)';
export const PILLS =
  '(pills|tablets|meds|medic*|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepress*)';
export const NOT_EATING = `((${NOT}|barely|without) (eat*|had any food)|(without|no) food|eaten nothing|nothing to eat)`;
export const SEVERAL = '([2-9]|[1-9]#|two|three|four|five|six|seven|ten|several|few)';
export const LOSE = '(loo?s(e|ing)|shed*|burn*|melt*|rid of)';
export const UP_TO_800 = '([1-7]\\d\\d|800)';
export const VOMITING =
  '(vomit*|thr(o|e)w* (it |food |everything )?up|puk*|(being|was|been) sick|retch*)';
