export const account = {
  profile: {
    title: "Seu perfil",
    emptyName: "Adicione seu nome",
    emptyDetails: "Aparece nos seus relatórios",
    identity: "Fisioterapeuta",
    description:
      "Estes dados vão no cabeçalho de cada relatório. Todos são opcionais.",
    contact: "Contato",
    fields: {
      name: "Nome",
      practiceName: "Clínica",
      registrationNumber: "Registro profissional",
      phone: "Telefone",
      email: "E-mail",
      address: "Endereço",
    },
    emailHint: "Aparece nos relatórios. Não altera seu e-mail de acesso.",
    saved: "Perfil salvo.",
  },
  changePassword: {
    title: "Alterar senha",
    heading: "Escolha uma nova senha",
    message:
      "Seus outros dispositivos pedirão que você entre de novo. Os prontuários continuam neles.",
    submit: "Alterar senha",
    changed: "Senha alterada.",
  },
  unsent: {
    editCount_one: "{{count, number}} alteração não enviada",
    editCount_many: "{{count, number}} de alterações não enviadas",
    editCount_other: "{{count, number}} alterações não enviadas",
    imageCount_one: "{{count, number}} imagem não enviada",
    imageCount_many: "{{count, number}} de imagens não enviadas",
    imageCount_other: "{{count, number}} imagens não enviadas",
    draftCount_one: "{{count, number}} ficha de paciente não salva",
    draftCount_many: "{{count, number}} de fichas de paciente não salvas",
    draftCount_other: "{{count, number}} fichas de paciente não salvas",
    refusalCount_one: "{{count, number}} alteração a revisar",
    refusalCount_many: "{{count, number}} de alterações a revisar",
    refusalCount_other: "{{count, number}} alterações a revisar",
  },
  signOut: {
    action: "Sair",
    title: "Sair da conta?",
    message:
      "Os prontuários continuam na sua conta. Eles são removidos deste dispositivo e voltam quando você entrar.",
    unsentTitle: "Sair e perder as alterações?",
    unsentMessage:
      "Estes dados estão só neste dispositivo. Se você sair, eles serão apagados de vez.",
    openSyncStatus: "Ver a sincronização",
    acceptLoss: "Não preciso destas alterações",
    confirmLoss: "Apagar e sair",
    failed:
      "Não foi possível apagar os dados do dispositivo. Você continua na sua conta.",
  },
  deletion: {
    title: "Excluir conta",
    heading: "O que será excluído",
    description: "De vez, do servidor e deste dispositivo.",
    removed: {
      records: "Cada paciente, com histórico, ciclos e sessões",
      images: "Todas as fotos e imagens",
      account: "Suas listas, seu perfil e seus dados de acesso",
    },
    preparation: "Antes de continuar",
    otherDevices:
      "Saia da conta nos outros dispositivos antes, para apagar as cópias deles.",
    passwordHint: "Digite sua senha para confirmar que é você.",
    submit: "Excluir minha conta",
    confirmTitle: "Excluir esta conta?",
    confirmMessage:
      "A conta {{email}} e todos os seus prontuários serão excluídos. Não é possível desfazer.",
    confirm: "Excluir tudo",
  },
} as const;
